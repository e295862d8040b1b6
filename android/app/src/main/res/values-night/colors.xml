<resources>
    <color name="background">#111418</color>
    <color name="primary">#7DB4F7</color>
</resources>
