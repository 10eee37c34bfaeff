<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <uses-feature android:name="android.hardware.type.watch" />

    <!-- Lets SystemKeyboardModule see whether RemoteInput exists. -->
    <queries>
        <intent>
            <action android:name="android.support.wearable.input.action.REMOTE_INPUT" />
        </intent>
    </queries>

    <!-- A browser has to open http pages. -->
    <application android:usesCleartextTraffic="true">
        <meta-data
            android:name="com.google.android.wearable.standalone"
            android:value="true" />

        <!-- Both would send data about visited pages to a third party. -->
        <meta-data
            android:name="android.webkit.WebView.EnableSafeBrowsing"
            android:value="false" />
        <meta-data
            android:name="android.webkit.WebView.MetricsOptOut"
            android:value="true" />

        <service
            android:name=".complication.ComplicationService"
            android:exported="true"
            android:icon="@drawable/ic_globe"
            android:label="@string/app_name"
            android:permission="com.google.android.wearable.permission.BIND_COMPLICATION_PROVIDER">
            <intent-filter>
                <action android:name="android.support.wearable.complications.ACTION_COMPLICATION_UPDATE_REQUEST" />
            </intent-filter>
            <meta-data
                android:name="android.support.wearable.complications.SUPPORTED_TYPES"
                android:value="SHORT_TEXT,SMALL_IMAGE,ICON" />
            <!-- No polling: the app requests an update when the content changes. -->
            <meta-data
                android:name="android.support.wearable.complications.UPDATE_PERIOD_SECONDS"
                android:value="0" />
        </service>
    </application>
</manifest>
