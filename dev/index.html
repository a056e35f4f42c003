<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Memory Porch</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/global.css" />
    <style>
      @font-face {
        font-family: RedditSans-Regular;
        src: url(/RedditSans-Regular.ttf);
      }
      @font-face {
        font-family: RedditSans-SemiBold;
        src: url(/RedditSans-SemiBold.ttf);
      }
      @font-face {
        font-family: RedditSans-Bold;
        src: url(/RedditSans-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout on a phone. Without one, a list would
         measure every row as empty and render them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle"></script>
  </body>
</html>
