<resources>
  <string name="app_name">Tabstop</string>
</resources>