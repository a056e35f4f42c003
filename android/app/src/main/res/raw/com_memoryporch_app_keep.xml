<!--
  Only JavaScript names this drawable, so resource shrinking would remove it.
  This file cannot be named keep.xml: the React Native bundler generates that one.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
