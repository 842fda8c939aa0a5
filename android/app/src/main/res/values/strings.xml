<resources>
    <string name="app_name">Hushpop</string>
</resources>
