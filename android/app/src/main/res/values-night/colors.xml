<resources>
    <color name="accent">#8FD3A0</color>
    <color name="bootsplash_background">#12171F</color>
</resources>
