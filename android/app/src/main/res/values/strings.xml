<resources>
    <string name="app_name">Porthole</string>
</resources>
