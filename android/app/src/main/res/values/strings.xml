<resources>
    <string name="app_name">Aisleworth</string>
</resources>
