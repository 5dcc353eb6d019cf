<resources>
  <color name="icon_background">#27234A</color>
  <color name="icon_foreground">#F0B86E</color>
</resources>
