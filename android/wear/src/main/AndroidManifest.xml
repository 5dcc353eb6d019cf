<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />
  <uses-feature android:name="android.hardware.sensor.heartrate" android:required="false" />

  <uses-permission android:name="android.permission.BODY_SENSORS" android:maxSdkVersion="35" />
  <uses-permission android:name="android.permission.BODY_SENSORS_BACKGROUND" android:maxSdkVersion="35" />
  <uses-permission android:name="android.permission.health.READ_HEART_RATE" />
  <uses-permission android:name="android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_HEALTH" />
  <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
  <uses-permission android:name="android.permission.WAKE_LOCK" />

  <application
    android:name=".WearApplication"
    android:allowBackup="false"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:theme="@android:style/Theme.DeviceDefault">
    <uses-library android:name="com.google.android.wearable" android:required="true" />
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

    <!-- A health service can start only from a visible activity, which needs turnScreenOn. -->
    <activity android:name=".MainActivity" android:exported="true" android:launchMode="singleTask" android:turnScreenOn="true">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
      <!-- The phone opens this URI at the start of a night. -->
      <intent-filter>
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="dozemark" android:host="night" />
      </intent-filter>
    </activity>

    <service android:name=".MeasurementService" android:exported="false" android:foregroundServiceType="health" />
  </application>
</manifest>
