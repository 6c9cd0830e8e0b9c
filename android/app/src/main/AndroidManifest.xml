<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.INTERNET" />

    <!-- MapLibre and react-native-fs declare these. The app uses none of them. -->
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" tools:node="remove" />
    <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

    <!-- The React Native Gradle plugin sets usesCleartextTraffic to false in release builds. -->
    <application
        android:name=".MainApplication"
        android:allowBackup="false"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:localeConfig="@xml/locales_config"
        android:supportsRtl="false"
        android:theme="@style/AppTheme"
        android:usesCleartextTraffic="${usesCleartextTraffic}"
        tools:replace="android:allowBackup,android:supportsRtl">
        <activity
            android:name=".MainActivity"
            android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:theme="@style/LaunchTheme"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>

            <!-- Share. Mail and chat apps often send a route file under a generic type. -->
            <intent-filter>
                <action android:name="android.intent.action.SEND" />
                <action android:name="android.intent.action.SEND_MULTIPLE" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:mimeType="application/gpx" />
                <data android:mimeType="application/gpx+xml" />
                <data android:mimeType="application/vnd.google-earth.kml+xml" />
                <data android:mimeType="application/vnd.google-earth.kmz" />
                <data android:mimeType="application/vnd.google-earth.kmz+xml" />
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/xml" />
                <data android:mimeType="text/xml" />
            </intent-filter>

            <!-- Open by type. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="content" />
                <data android:mimeType="application/gpx" />
                <data android:mimeType="application/gpx+xml" />
                <data android:mimeType="application/vnd.google-earth.kml+xml" />
                <data android:mimeType="application/vnd.google-earth.kmz" />
                <data android:mimeType="application/vnd.google-earth.kmz+xml" />
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/xml" />
                <data android:mimeType="text/xml" />
            </intent-filter>

            <!--
              Open by extension, with any type. pathPattern is case-sensitive and does not backtrack,
              so each letter case and each number of dots in the path needs its own pattern.
            -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="content" />
                <data android:host="*" />
                <data android:mimeType="*/*" />
                <data android:pathPattern=".*\\.gpx" />
                <data android:pathPattern=".*\\..*\\.gpx" />
                <data android:pathPattern=".*\\..*\\..*\\.gpx" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.gpx" />
                <data android:pathPattern=".*\\.GPX" />
                <data android:pathPattern=".*\\..*\\.GPX" />
                <data android:pathPattern=".*\\..*\\..*\\.GPX" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.GPX" />
                <data android:pathPattern=".*\\.kml" />
                <data android:pathPattern=".*\\..*\\.kml" />
                <data android:pathPattern=".*\\..*\\..*\\.kml" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.kml" />
                <data android:pathPattern=".*\\.KML" />
                <data android:pathPattern=".*\\..*\\.KML" />
                <data android:pathPattern=".*\\..*\\..*\\.KML" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.KML" />
                <data android:pathPattern=".*\\.kmz" />
                <data android:pathPattern=".*\\..*\\.kmz" />
                <data android:pathPattern=".*\\..*\\..*\\.kmz" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.kmz" />
                <data android:pathPattern=".*\\.KMZ" />
                <data android:pathPattern=".*\\..*\\.KMZ" />
                <data android:pathPattern=".*\\..*\\..*\\.KMZ" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.KMZ" />
            </intent-filter>

            <!-- Open by extension, with no type, which a filter that names a type never matches. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="content" />
                <data android:host="*" />
                <data android:pathPattern=".*\\.gpx" />
                <data android:pathPattern=".*\\..*\\.gpx" />
                <data android:pathPattern=".*\\..*\\..*\\.gpx" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.gpx" />
                <data android:pathPattern=".*\\.GPX" />
                <data android:pathPattern=".*\\..*\\.GPX" />
                <data android:pathPattern=".*\\..*\\..*\\.GPX" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.GPX" />
                <data android:pathPattern=".*\\.kml" />
                <data android:pathPattern=".*\\..*\\.kml" />
                <data android:pathPattern=".*\\..*\\..*\\.kml" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.kml" />
                <data android:pathPattern=".*\\.KML" />
                <data android:pathPattern=".*\\..*\\.KML" />
                <data android:pathPattern=".*\\..*\\..*\\.KML" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.KML" />
                <data android:pathPattern=".*\\.kmz" />
                <data android:pathPattern=".*\\..*\\.kmz" />
                <data android:pathPattern=".*\\..*\\..*\\.kmz" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.kmz" />
                <data android:pathPattern=".*\\.KMZ" />
                <data android:pathPattern=".*\\..*\\.KMZ" />
                <data android:pathPattern=".*\\..*\\..*\\.KMZ" />
                <data android:pathPattern=".*\\..*\\..*\\..*\\.KMZ" />
            </intent-filter>
        </activity>
    </application>
</manifest>
