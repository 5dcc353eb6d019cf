<resources>
  <string name="app_name">Dozemark</string>
</resources>