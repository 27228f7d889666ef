<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:pathData="M54,28 A26,26 0 1 1 28,54"
    android:strokeColor="@color/emerald"
    android:strokeLineCap="round"
    android:strokeWidth="3.5" />
  <path
    android:fillColor="@color/bone"
    android:pathData="M54,38 C56,45 64,50 64,58 A10,10 0 0 1 44,58 C44,50 52,47 54,38 Z" />
</vector>
