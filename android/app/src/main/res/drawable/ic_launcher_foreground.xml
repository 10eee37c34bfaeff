<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Glass -->
    <path
        android:fillColor="@color/porthole_glass"
        android:pathData="M27.5,54a26.5,26.5 0 1,0 53,0a26.5,26.5 0 1,0 -53,0z" />
    <!-- Rivets -->
    <path
        android:fillColor="#93C5FD"
        android:pathData="M81.24,65.86a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M64.46,82.64a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M40.74,82.64a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M23.96,65.86a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M23.96,42.14a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M40.74,25.36a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M64.46,25.36a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z
            M81.24,42.14a1.4,1.4 0 1,0 2.8,0a1.4,1.4 0 1,0 -2.8,0z" />
    <!-- Globe -->
    <path
        android:strokeColor="#FFFFFF"
        android:strokeWidth="3"
        android:pathData="M38,54a16,16 0 1,0 32,0a16,16 0 1,0 -32,0z
            M47.28,54a6.72,16 0 1,0 13.44,0a6.72,16 0 1,0 -13.44,0z
            M38.92,48.67h30.17M38.92,59.33h30.17" />
</vector>
