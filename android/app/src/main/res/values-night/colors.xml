<!-- Keep these equal to the tokens in src/theme/tokens.ts. -->
<resources>
  <color name="app_background">#0B1120</color>
  <color name="app_primary">#2DD4BF</color>
  <color name="app_surface">#162032</color>
</resources>
