<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="@color/accent"
        android:pathData="M24,0 H76 A24,24 0 0,1 100,24 V76 A24,24 0 0,1 76,100 H24 A24,24 0 0,1 0,76 V24 A24,24 0 0,1 24,0 Z" />
    <path
        android:pathData="M18,70 L39,38 L52,57 L62,45 L82,70"
        android:strokeColor="@color/on_accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:fillColor="@color/summit"
        android:pathData="M59,27 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z" />
</vector>
