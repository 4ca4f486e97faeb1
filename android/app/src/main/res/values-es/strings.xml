<resources>
    <string name="capture_channel_name">Grabación de pantalla</string>
    <string name="capture_lock_hint">Bloquea la pantalla para detener la grabación.</string>
    <string name="capture_stop">Detener</string>
    <string name="capture_text">La grabación se queda en este dispositivo.</string>
    <string name="capture_title">Grabando tu pantalla</string>
    <string name="work_channel_name">Procesamiento y exportación</string>
    <string name="work_title">Procesando tu grabación</string>
</resources>
