/** The text of `assets/images/logo.svg`. Importing that file gives a component. */
export const LOGO_MARKUP = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
<rect width="100" height="100" rx="26" fill="#235A33"/>
<path d="M17 41 50 19l33 22M26 36v44M74 36v44M18 80h64" fill="none" stroke="#FAF7F1" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
<g transform="translate(29 37)">
<g transform="scale(.42)" fill="#8FD3A0">
<rect x="48" y="36" width="4" height="58" rx="2"/>
<path transform="translate(50 41) rotate(0) scale(1)" d="M0 0C-11-9-11-25 0-36C11-25 11-9 0 0Z"/>
<path transform="translate(49 59) rotate(-54) scale(0.98)" d="M0 0C-11-9-11-25 0-36C11-25 11-9 0 0Z"/>
<path transform="translate(51 59) rotate(54) scale(0.98)" d="M0 0C-11-9-11-25 0-36C11-25 11-9 0 0Z"/>
<path transform="translate(49 82) rotate(-60) scale(1.08)" d="M0 0C-11-9-11-25 0-36C11-25 11-9 0 0Z"/>
<path transform="translate(51 82) rotate(60) scale(1.08)" d="M0 0C-11-9-11-25 0-36C11-25 11-9 0 0Z"/>
</g>
</g>
</svg>`;
