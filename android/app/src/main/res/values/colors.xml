<resources>
    <color name="accent">#235A33</color>
    <color name="bootsplash_background">#FAF7F1</color>
    <color name="ic_launcher_background">#235A33</color>
</resources>
