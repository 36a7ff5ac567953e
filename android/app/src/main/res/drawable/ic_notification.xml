<!-- The status bar icon that src/platform/reminders.ts names. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <!-- Case -->
    <path
        android:pathData="M5.5,12 a6.5,6.5 0 1,0 13,0 a6.5,6.5 0 1,0 -13,0 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <!-- Strap -->
    <path
        android:pathData="M8.5,6.3 L9.2,2 H14.8 L15.5,6.3 M8.5,17.7 L9.2,22 H14.8 L15.5,17.7"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <!-- Hands -->
    <path
        android:pathData="M10,10.6 L12,12.3 L14.8,10.3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.6" />
</vector>
