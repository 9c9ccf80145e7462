<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/glance_dusk_1" />
  <foreground>
    <inset android:drawable="@drawable/glance_mark" android:inset="30%" />
  </foreground>
</adaptive-icon>
