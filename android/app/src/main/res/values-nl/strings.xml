<resources>
    <string name="capture_channel_name">Schermopname</string>
    <string name="capture_lock_hint">Vergrendel je scherm om de opname te stoppen.</string>
    <string name="capture_stop">Stoppen</string>
    <string name="capture_text">De opname blijft op dit apparaat.</string>
    <string name="capture_title">Je scherm wordt opgenomen</string>
    <string name="work_channel_name">Verwerking en export</string>
    <string name="work_title">Je opname wordt verwerkt</string>
</resources>
