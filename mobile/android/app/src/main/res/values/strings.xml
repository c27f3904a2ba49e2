<resources>
  <string name="app_name">Fullspin</string>
</resources>
