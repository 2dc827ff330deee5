<resources>
    <string name="app_name">Swathline</string>
</resources>
