<resources>
  <color name="accent">#9A4700</color>
  <color name="background">#FFFFFF</color>
  <color name="brand">#FF9500</color>
</resources>
