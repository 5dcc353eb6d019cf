<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="@android:color/white"
    android:pathData="M12,1.5L6.5,6L12,10.5V7A6.5,6.5 0,1 1,5.5 13.5H3.5A8.5,8.5 0,1 0,12 5Z" />
</vector>
