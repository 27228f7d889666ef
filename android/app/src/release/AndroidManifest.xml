<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- notifee asks for it, to fetch pictures. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
