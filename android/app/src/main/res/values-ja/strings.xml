<resources>
  <string name="app_name">おかって</string>
</resources>
