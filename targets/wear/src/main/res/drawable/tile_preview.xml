<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:width="200dp" android:height="200dp">
    <shape android:shape="oval">
      <solid android:color="@android:color/black" />
    </shape>
  </item>
  <item
    android:drawable="@drawable/glance_mark"
    android:gravity="top|center_horizontal"
    android:top="36dp" />
  <item
    android:drawable="@drawable/glance_sample_timer"
    android:gravity="center"
    android:bottom="16dp" />
  <item
    android:drawable="@drawable/glance_sample_timeline"
    android:gravity="center"
    android:top="64dp" />
</layer-list>
