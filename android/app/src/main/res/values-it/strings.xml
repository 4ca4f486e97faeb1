<resources>
    <string name="capture_channel_name">Registrazione dello schermo</string>
    <string name="capture_lock_hint">Blocca lo schermo per interrompere la registrazione.</string>
    <string name="capture_stop">Interrompi</string>
    <string name="capture_text">La registrazione resta su questo dispositivo.</string>
    <string name="capture_title">Registrazione dello schermo in corso</string>
    <string name="work_channel_name">Elaborazione ed esportazione</string>
    <string name="work_title">Elaborazione della registrazione</string>
</resources>
