<resources>
  <string name="app_name">Tillday</string>
</resources>
