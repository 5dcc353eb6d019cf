<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="@android:color/white"
    android:pathData="M7.5,4.5L19.5,12L7.5,19.5Z" />
</vector>
