<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:fillColor="@android:color/white"
    android:fillType="evenOdd"
    android:pathData="M24,8H76V92L50,74L24,92ZM48.98,24.04A13,13 0,1 0,61.93 42.17A11.3,11.3 0,0 1,48.98 24.04Z" />
</vector>
