<resources>
    <string name="app_name">Rosette</string>
</resources>
