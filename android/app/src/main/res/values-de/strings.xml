<resources>
    <string name="capture_channel_name">Bildschirmaufnahme</string>
    <string name="capture_lock_hint">Sperre den Bildschirm, um die Aufnahme zu beenden.</string>
    <string name="capture_stop">Beenden</string>
    <string name="capture_text">Die Aufnahme bleibt auf diesem Gerät.</string>
    <string name="capture_title">Dein Bildschirm wird aufgenommen</string>
    <string name="work_channel_name">Verarbeitung und Export</string>
    <string name="work_title">Deine Aufnahme wird verarbeitet</string>
</resources>
