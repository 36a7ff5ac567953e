<resources>
    <!-- The dark theme's tokens, as in src/ui. -->
    <color name="background">#0E1116</color>
    <color name="accent">#8AB0FF</color>
</resources>
