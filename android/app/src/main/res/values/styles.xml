<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="android:windowBackground">@color/night</item>
    <item name="android:colorBackground">@color/night</item>
    <item name="android:statusBarColor">@color/night</item>
    <item name="android:navigationBarColor">@color/night</item>
    <item name="colorAccent">@color/emerald</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/night</item>
  </style>
</resources>
