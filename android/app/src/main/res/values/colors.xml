<resources>
    <color name="background">#F4F6F9</color>
    <color name="primary">#1767C6</color>
    <color name="logo_background">#15549F</color>
</resources>
