<resources>
    <string name="app_name">Crestline</string>
</resources>
