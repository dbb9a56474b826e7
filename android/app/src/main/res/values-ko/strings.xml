<resources>
  <string name="app_name">틸데이</string>
</resources>
