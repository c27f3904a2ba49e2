<resources>
  <color name="accent">#675EFF</color>
  <color name="page">#000000</color>
</resources>
