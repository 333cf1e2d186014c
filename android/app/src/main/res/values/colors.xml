<!-- Keep these equal to the tokens in src/theme/tokens.ts. -->
<resources>
  <color name="app_background">#F5F7FA</color>
  <color name="app_primary">#0F766E</color>
  <color name="app_surface">#FFFFFF</color>
</resources>
