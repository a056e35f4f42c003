<!-- assets/images/sprig.svg. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M48,38 A2,2 0 0 1 52,38 V92 A2,2 0 0 1 48,92 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M50,41 C39,32 39,16 50,5 C61,16 61,32 50,41 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49,59 C35.53,62.54 22.84,53.32 20.46,38.26 C35.52,35.88 48.2,45.09 49,59 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M51,59 C51.8,45.09 64.48,35.88 79.54,38.26 C77.16,53.32 64.47,62.54 51,59 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49,82 C34.64,87.43 19.68,78.79 15.33,62.56 C31.56,58.21 46.52,66.85 49,82 Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M51,82 C53.48,66.85 68.44,58.21 84.67,62.56 C80.32,78.79 65.36,87.43 51,82 Z" />
</vector>
