<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M12,2 A10,10 0 1 1 2,12"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="1.8" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M12,5.6 C12.8,8.4 16,10.4 16,13.6 A4,4 0 0 1 8,13.6 C8,10.4 11.2,9.2 12,5.6 Z" />
</vector>
