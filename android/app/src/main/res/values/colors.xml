<resources>
    <color name="bootsplash_background">#FAF7F1</color>
    <color name="primary">#235A33</color>
</resources>
