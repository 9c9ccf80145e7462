<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />

  <application
    android:allowBackup="false"
    android:icon="@drawable/app_icon"
    android:label="@string/app_name">
    <!-- Its times come from the phone, though it keeps them when the phone is away. -->
    <meta-data
      android:name="com.google.android.wearable.standalone"
      android:value="false" />

    <service
      android:name=".GlanceTileService"
      android:description="@string/tile_description"
      android:exported="true"
      android:icon="@drawable/glance_mark"
      android:label="@string/glance_next_light"
      android:permission="com.google.android.wearable.permission.BIND_TILE_PROVIDER">
      <intent-filter>
        <action android:name="androidx.wear.tiles.action.BIND_TILE_PROVIDER" />
      </intent-filter>
      <meta-data
        android:name="androidx.wear.tiles.PREVIEW"
        android:resource="@drawable/tile_preview" />
    </service>

    <service
      android:name=".ParcelListenerService"
      android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.DATA_CHANGED" />
        <data
          android:host="*"
          android:path="/glance"
          android:scheme="wear" />
      </intent-filter>
    </service>
  </application>
</manifest>
