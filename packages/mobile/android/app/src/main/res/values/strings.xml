<resources>
    <string name="app_name">Fineweight</string>
</resources>
