<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="104dp" android:height="104dp" android:gravity="center">
        <shape>
            <corners android:radius="29dp" />
            <solid android:color="@color/primary" />
        </shape>
    </item>
    <!-- An adaptive icon's layer is 1.5 times the size of its visible area. -->
    <item
        android:width="156dp"
        android:height="156dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
