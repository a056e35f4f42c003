<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Overrides the main manifest and Notifee's, so a release cannot open a connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
