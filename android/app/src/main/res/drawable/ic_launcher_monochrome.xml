<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Ring -->
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="5"
        android:pathData="M30,54a24,24 0 1,0 48,0a24,24 0 1,0 -48,0z" />
    <!-- Globe -->
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.6"
        android:pathData="M40,54a14,14 0 1,0 28,0a14,14 0 1,0 -28,0z
            M48.12,54a5.88,14 0 1,0 11.76,0a5.88,14 0 1,0 -11.76,0z
            M40.8,49.33h26.4M40.8,58.67h26.4" />
</vector>
