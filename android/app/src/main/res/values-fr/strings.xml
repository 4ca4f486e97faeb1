<resources>
    <string name="capture_channel_name">Enregistrement de l’écran</string>
    <string name="capture_lock_hint">Verrouillez l’écran pour arrêter l’enregistrement.</string>
    <string name="capture_stop">Arrêter</string>
    <string name="capture_text">L’enregistrement reste sur cet appareil.</string>
    <string name="capture_title">Enregistrement de votre écran</string>
    <string name="work_channel_name">Traitement et export</string>
    <string name="work_title">Traitement de votre enregistrement</string>
</resources>
