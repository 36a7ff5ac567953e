<!-- The same paths as ios/AppIcon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Strap -->
    <path
        android:pathData="M42.5,31.24 L44.3,24.4 Q44.7,23 46.2,23 H61.8 Q63.3,23 63.7,24.4 L65.5,31.24 A25.5,25.5 0 0,0 42.5,31.24 Z M42.5,76.76 L44.3,83.6 Q44.7,85 46.2,85 H61.8 Q63.3,85 63.7,83.6 L65.5,76.76 A25.5,25.5 0 0,1 42.5,76.76 Z"
        android:fillColor="#8AB0FF" />
    <!-- Case -->
    <path
        android:pathData="M31.5,54 a22.5,22.5 0 1,0 45,0 a22.5,22.5 0 1,0 -45,0 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <!-- Crown -->
    <path
        android:pathData="M79.6,51.8 V56.2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.4" />
    <!-- Hour markers -->
    <path
        android:pathData="M54,35.8 L54,38.6 M63.1,38.24 L62.45,39.36 M69.76,44.9 L68.64,45.55 M72.2,54 L69.4,54 M69.76,63.1 L68.64,62.45 M63.1,69.76 L62.45,68.64 M54,72.2 L54,69.4 M44.9,69.76 L45.55,68.64 M38.24,63.1 L39.36,62.45 M35.8,54 L38.6,54 M38.24,44.9 L39.36,45.55 M44.9,38.24 L45.55,39.36"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.4" />
    <!-- Hour and minute hands -->
    <path
        android:pathData="M45.97,48.38 L54,54 L65.6,47.3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
    <!-- Second hand -->
    <path
        android:pathData="M55.04,50.14 L49.86,69.45 M53.4,54 a0.6,0.6 0 1,0 1.2,0 a0.6,0.6 0 1,0 -1.2,0 Z M52.4,54 a1.6,1.6 0 1,0 3.2,0 a1.6,1.6 0 1,0 -3.2,0 Z"
        android:strokeColor="#F0BD5B"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.2" />
</vector>
