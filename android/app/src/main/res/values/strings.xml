<resources>
    <string name="app_name" translatable="false">Stepveil</string>
    <string name="capture_channel_name">Screen recording</string>
    <string name="capture_lock_hint">Lock your screen to stop recording.</string>
    <string name="capture_stop">Stop</string>
    <string name="capture_text">The recording stays on this device.</string>
    <string name="capture_title">Recording your screen</string>
    <string name="work_channel_name">Processing and export</string>
    <string name="work_title">Working on your recording</string>
</resources>
