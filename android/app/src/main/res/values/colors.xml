<resources>
  <color name="brand_background">#021526</color>
  <color name="brand_accent">#F2522E</color>
</resources>
