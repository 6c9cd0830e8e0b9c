<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/app_bar" />
    <item android:drawable="@drawable/app_mark" android:gravity="center" />
</layer-list>
