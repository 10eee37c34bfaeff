<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">#93C5FD</item>
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:editTextBackground">@drawable/text_input_background</item>
        <item name="android:windowFullscreen">true</item>
        <!-- The system gesture would close the app. A right swipe is the app's back action. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
