<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="1.8"
        android:pathData="M3,12a9,9 0 1,0 18,0a9,9 0 1,0 -18,0z
            M8.22,12a3.78,9 0 1,0 7.56,0a3.78,9 0 1,0 -7.56,0z
            M3.51,9h16.97M3.51,15h16.97" />
</vector>
