<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- True in debug builds only, for Metro and the Firebase emulators. -->
    <application android:usesCleartextTraffic="${usesCleartextTraffic}" />
</manifest>
