<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Metro and the development server use HTTP. -->
  <application android:usesCleartextTraffic="true" />
</manifest>
