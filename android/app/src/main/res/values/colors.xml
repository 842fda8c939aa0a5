<resources>
    <color name="bootsplash_background">#faf7f2</color>
    <color name="primary">#1c6b5f</color>
</resources>
