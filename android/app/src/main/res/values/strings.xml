<resources>
    <string name="app_name">Stepveil</string>
</resources>
